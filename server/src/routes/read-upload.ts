import type { ProblemCode } from '@shelfround/domain';
import type { FastifyRequest } from 'fastify';
import { ProblemError } from '../problem-error';

/** Room for the boundaries and part headers around the file. */
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

/** Returns null for a file over `maxBytes`. */
async function readFilePart(request: FastifyRequest, maxBytes: number): Promise<Buffer | null> {
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) return null;
  const part = await request.file({
    limits: { fileSize: maxBytes, files: 1, fields: 10 },
    // The plugin's own check misses a limit that falls exactly on a chunk boundary.
    throwFileSizeLimit: false,
  });
  if (part?.fieldname !== 'file') throw new Error('the field "file" is missing');
  const content = await part.toBuffer();
  return part.file.truncated ? null : content;
}

/** Returns the multipart field `file`. One over `maxBytes` is refused with `tooLargeCode`. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes: number,
  tooLargeCode: ProblemCode,
): Promise<Buffer> {
  if (!request.isMultipart()) {
    throw new ProblemError('unsupported_media_type', 'The body must be multipart/form-data');
  }
  // The parser reports a malformed or incomplete body as a plain Error, which would answer 500.
  const content = await readFilePart(request, maxBytes).catch((error: Error) => {
    throw new ProblemError('validation_failed', `Invalid multipart body: ${error.message}`);
  });
  if (!content) throw new ProblemError(tooLargeCode, `The file exceeds ${maxBytes} bytes`);
  return content;
}
