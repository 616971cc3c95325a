export interface FileSharing {
  /** Resolves when the share sheet closes, whether or not the shopper chose a destination. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  removeSharedFiles(): Promise<void>;
}
