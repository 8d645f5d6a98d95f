/** System UI that waits for the user. An answer may be given before it opens. */
export class SystemSheet<Request, Answer> {
  private openRequests: {
    request: Request;
    resolve: (answer: Answer) => void;
  }[] = [];
  private queuedAnswers: Answer[] = [];

  /** What the sheet shows, or undefined while it is closed. */
  get request(): Request | undefined {
    return this.openRequests[0]?.request;
  }

  get isOpen(): boolean {
    return this.openRequests.length > 0;
  }

  open(request: Request): Promise<Answer> {
    return new Promise((resolve) => {
      if (this.queuedAnswers.length > 0) {
        resolve(this.queuedAnswers.shift() as Answer);
      } else {
        this.openRequests.push({ request, resolve });
      }
    });
  }

  /** Answers the open sheet, or the next one if none is open. */
  answer(answer: Answer): void {
    const openRequest = this.openRequests.shift();
    if (openRequest) {
      openRequest.resolve(answer);
    } else {
      this.queuedAnswers.push(answer);
    }
  }

  /** Closes the sheet without an answer and drops the queued answers. */
  reset(): void {
    this.openRequests = [];
    this.queuedAnswers = [];
  }
}
