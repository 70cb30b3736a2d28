import { ROLES } from '@shelfround/domain';
import { z } from 'zod';
import { userSchema } from '../../schemas/entities';
import {
  emailSchema,
  idSchema,
  nameSchema,
  operationSchema,
  passwordSchema,
} from '../../schemas/fields';

const userFieldsSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  role: z.enum(ROLES),
  storeId: idSchema.nullish().describe('A manager or worker needs one. Ignored for an admin.'),
  password: passwordSchema,
});

export const createUserSchema = operationSchema.extend({ id: idSchema, ...userFieldsSchema.shape });

export const updateUserSchema = operationSchema.extend(userFieldsSchema.partial().shape);

export const userListSchema = z.object({ users: z.array(userSchema) });
