import Joi from 'joi';
import {
  MAX_FEED_LINK_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_STUDENT_ID_LENGTH,
  MIN_NAME_LENGTH,
} from '../constants/limits';
import type { CampusSettings } from '../types/campus';
import { normalizeStudentId } from './studentId';

// The rules for typed input, shared by forms and callables. This module loads joi, so nothing
// on the start-up path may import it.

function createNameSchema(minLength: number, maxLength: number): Joi.StringSchema {
  return Joi.string()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .custom((text: string, helpers) => {
      const name = text.trim();
      // Counts code points: `String.length` counts an emoji twice.
      const length = [...name].length;
      const isVisible = /[^\s\p{Cf}]/u.test(name);
      const isValid = isVisible && minLength <= length && length <= maxLength;
      return isValid ? name : helpers.error('any.invalid');
    })
    .required()
    .messages({ '*': `Use ${minLength}–${maxLength} characters.` });
}

export const displayNameSchema = createNameSchema(MIN_NAME_LENGTH, MAX_NAME_LENGTH);

export const groupNameSchema = createNameSchema(1, MAX_GROUP_NAME_LENGTH);

/** The validated value is the normalized ID. */
export function createStudentIdSchema(campus: CampusSettings): Joi.StringSchema {
  // Joi messages are templates, in which a brace starts a variable.
  const hint = campus.studentIdHint.replace(/[{}]/g, '\\$&');
  return Joi.string()
    .max(MAX_STUDENT_ID_LENGTH)
    .custom(normalizeStudentId)
    .pattern(campus.studentIdPattern)
    .required()
    .messages({ '*': `A student ID is ${hint}.` });
}

/** Checks the form of a link. The server also checks its host against the campus's list. */
export const feedLinkSchema = Joi.string()
  .trim()
  .max(MAX_FEED_LINK_LENGTH)
  .pattern(/^(https?|webcals?):\/\/\S+$/i)
  .required()
  .messages({ '*': 'Paste the whole link. It starts with https:// or webcal://.' });
