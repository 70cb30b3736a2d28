import type { ProblemCode } from '@shelfround/domain';
import type { FastifyRequest } from 'fastify';
import { ProblemError } from '../problem-error';

/** Returns the multipart field `file`. One over `maxBytes` is refused with `tooLargeCode`. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes: number,
  tooLargeCode: ProblemCode,
): Promise<Buffer> {
  if (!request.isMultipart()) {
    throw new ProblemError('unsupported_media_type', 'The body must be multipart/form-data');
  }
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } });
    if (part?.fieldname !== 'file') throw new Error('the field "file" is missing');
    return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ProblemError(tooLargeCode, `The file exceeds ${maxBytes} bytes`);
    }
    // The parser reports a truncated or malformed body as a plain Error, which would answer 500.
    const cause = error instanceof Error ? error.message : String(error);
    throw new ProblemError('validation_failed', `Invalid multipart body: ${cause}`);
  }
}
