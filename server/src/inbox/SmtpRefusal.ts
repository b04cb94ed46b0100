/** An SMTP reply other than success. The sender and the inbox's members see `message`. */
export class SmtpRefusal extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}

/** True when the sending server will not try again. */
export function isPermanentRefusal(error: unknown): error is SmtpRefusal {
  return error instanceof SmtpRefusal && error.responseCode >= 500;
}
