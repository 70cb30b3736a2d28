import type { ProblemCode } from '@shelfround/domain';

const STATUS_BY_CODE: Record<ProblemCode, number> = {
  validation_failed: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  wrong_current_password: 403,
  forbidden: 403,
  plan_limit_reached: 403,
  section_protected: 403,
  not_found: 404,
  id_in_use: 409,
  email_in_use: 409,
  cannot_delete_self: 409,
  last_admin: 409,
  term_closed: 409,
  barcode_in_use: 409,
  card_in_use: 409,
  name_in_use: 409,
  section_in_use: 409,
  receipt_in_use: 409,
  cursor_invalid: 410,
  payload_too_large: 413,
  photo_too_large: 413,
  import_too_large: 413,
  import_too_many_rows: 413,
  unsupported_media_type: 415,
  expiry_too_far: 422,
  quantity_limit_exceeded: 422,
  photo_invalid: 422,
  import_too_many_sections: 422,
  import_not_utf8: 422,
  import_unreadable: 422,
  import_title_column_missing: 422,
  receipt_invalid: 422,
  rate_limited: 429,
  internal_error: 500,
  billing_unavailable: 503,
  service_unavailable: 503,
};

/** A refusal that the client receives as RFC 9457 problem details, with `message` as `detail`. */
export class ProblemError extends Error {
  override readonly name = 'ProblemError';
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(detail);
    this.status = STATUS_BY_CODE[code];
  }
}

/** Returns `row`, or throws `not_found` naming `description`, such as `Card ${id}`. */
export function requireFound<Row>(row: Row | undefined | null, description: string): Row {
  if (row === undefined || row === null) {
    throw new ProblemError('not_found', `${description} was not found`);
  }
  return row;
}
