const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_grant: 400,
  unauthorized: 401,
  trial_expired: 403,
  not_found: 404,
  purchase_in_use: 409,
  request_too_large: 413,
  invalid_receipt: 422,
};

/** A failure of a whole request. `code` determines the HTTP status. */
export class ApiError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
  }
}

/** The refusal of one edit. Its message is written for the user. */
export class EditRejection extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
