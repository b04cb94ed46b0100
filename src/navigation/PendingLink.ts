/** The path that the app opens once the user has signed in. */
export class PendingLink {
  private path: string | undefined;

  getPath(): string | undefined {
    return this.path;
  }

  setPath(path: string): void {
    this.path = path;
  }
}
