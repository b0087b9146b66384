export type IdentifyForCrashes = (userId: string | null) => void;
export type ReportCrash = (error: Error) => void;
