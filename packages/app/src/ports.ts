import type {
  AlertPage,
  Candidate,
  CandidateDetail,
  Credentials,
  DeviceRegistration,
  Interview,
  Job,
  LiveEvent,
  MoveRequest,
  OpenJobStatus,
  Preferences,
  PreferencesPatch,
  ReadAlertsRequest,
  Session,
  TestPushResult,
} from "@shortbell/shared";

/** Everything that the app needs from outside. The entry point supplies the implementations. */
export interface Services {
  readonly backend: Backend;
  readonly push: PushService;
  readonly audio: AudioPlayer;
  readonly fileCache: FileCache;
  readonly storage: KeyValueStorage;
  readonly secureStorage: Pick<KeyValueStorage, "getItem" | "setItem" | "removeItem">;
  readonly system: SystemService;
}

export type Unsubscribe = () => void;

/** The rejection of every Backend and ManagerApi method. */
export class ApiError extends Error {
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;

  constructor(status: number | null, message: string) {
    super(message);
    this.status = status;
  }
}

export function getErrorStatus(error: unknown): number | null {
  return error instanceof ApiError ? error.status : null;
}

export interface Backend {
  signIn(credentials: Credentials): Promise<Session>;
  /** Removes the session's device registration and ends the session. */
  signOut(sessionToken: string): Promise<void>;
  /** `onUnauthorized` is called for every 401 response. */
  createApi(sessionToken: string, onUnauthorized: () => void): ManagerApi;
}

export interface ManagerApi {
  listJobs(): Promise<Job[]>;
  markJobSeen(jobId: string): Promise<void>;
  setJobStatus(jobId: string, status: OpenJobStatus): Promise<Job>;
  listCandidates(jobId: string): Promise<Candidate[]>;
  getCandidateDetail(candidateId: string): Promise<CandidateDetail>;
  getCandidateSummary(candidateId: string): Promise<Candidate>;
  getInterview(candidateId: string): Promise<Interview>;
  moveCandidate(candidateId: string, request: MoveRequest): Promise<Candidate>;
  setStar(candidateId: string, starred: boolean): Promise<void>;
  listAlerts(query: { before?: string; unreadOnly?: boolean }): Promise<AlertPage>;
  markAlertsRead(request: ReadAlertsRequest): Promise<{ unread: number }>;
  getPreferences(): Promise<Preferences>;
  updatePreferences(patch: PreferencesPatch): Promise<Preferences>;
  registerDevice(registration: DeviceRegistration): Promise<void>;
  sendTestPush(): Promise<TestPushResult>;
  /** Settles when the stream ends, fails or is aborted. The caller reconnects. */
  streamEvents(subscriber: EventSubscriber): Promise<void>;
}

export interface EventSubscriber {
  readonly signal: AbortSignal;
  readonly onOpen: () => void;
  readonly onEvent: (event: LiveEvent) => void;
}

export type PushPermission = "granted" | "promptable" | "denied";

export interface PushNotification {
  /** Equal for notifications that replace each other. */
  readonly id: string;
  /** The delivery time in a platform-specific unit. Use it only to tell deliveries apart. */
  readonly deliveryTime: number;
  readonly data: unknown;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Registers with the operating system's push service. On iOS it may never settle. */
  register(): Promise<DeviceRegistration>;
  unregister(): Promise<void>;
  onTokenChange(listener: (registration: DeviceRegistration) => void): Unsubscribe;
  /** Reports taps, including the one that launched the app. A tap can be reported twice. */
  onOpen(listener: (notification: PushNotification) => void): Unsubscribe;
  /** Reports notifications that arrive while the app is in the foreground. */
  onReceive(listener: (notification: PushNotification) => void): Unsubscribe;
  listPresented(): Promise<PushNotification[]>;
  dismissNotification(id: string): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
}

export interface AudioStatus {
  readonly positionMs: number;
  readonly isPlaying: boolean;
  readonly hasFailed: boolean;
}

export interface AudioPlayer {
  /** Replaces the current source, paused. Resolves to its duration in milliseconds. */
  loadSource(uri: string, lockScreenText: { title: string; subtitle: string }): Promise<number>;
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  setSpeed(speed: number): void;
  /** Pauses and removes the lock-screen controls. */
  stop(): void;
  onStatus(listener: (status: AudioStatus) => void): Unsubscribe;
}

export interface FileCache {
  /** The file exists only after the whole download has succeeded. */
  downloadFile(url: string, fileName: string): Promise<void>;
  findFileUri(fileName: string): Promise<string | null>;
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

/** Writes are applied in call order. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface SystemService {
  /** Also reports the current state. */
  onOnlineChange(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Also reports the current state. */
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Also reports the URL that launched the app. */
  onLinkOpen(listener: (url: string) => void): Unsubscribe;
  openSettings(): Promise<void>;
  shareLink(link: { title: string; url: string }): Promise<void>;
  createUuid(): string;
}
