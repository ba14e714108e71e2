export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

export function addMilliseconds(date: Date, offsetMs: number): Date {
  return new Date(date.getTime() + offsetMs);
}
