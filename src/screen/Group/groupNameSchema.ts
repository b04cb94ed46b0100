import {MAX_SPACE_NAME_LENGTH} from '@inkleaf/model/limits';
import {string} from 'yup';
import {getMaxLengthMessage} from '../../utils/validation';

export const groupNameSchema = string()
  .trim()
  .required('Enter a name')
  .max(MAX_SPACE_NAME_LENGTH, getMaxLengthMessage);
