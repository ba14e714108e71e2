export * from "./tables/accounts";
export * from "./tables/alerts";
export * from "./tables/evidence";
export * from "./tables/hiring";
export * from "./tables/synchronization";
