import { object, string } from 'yup';

export const QUESTION_MAX_LENGTH = 500;
export const QUESTIONS_PER_DAY = 20;

const QUESTION_MESSAGE = `A question has 1 to ${QUESTION_MAX_LENGTH} characters.`;
const INSTALL_ID_MESSAGE = 'An installId has 1 to 64 letters, digits, hyphens or underscores.';
const REQUEST_MESSAGE = 'Send a JSON object with a question and an installId.';

const questionSchema = string()
  .strict()
  .typeError(QUESTION_MESSAGE)
  .required(QUESTION_MESSAGE)
  .max(QUESTION_MAX_LENGTH, QUESTION_MESSAGE)
  .matches(/\S/, QUESTION_MESSAGE);

export const guideRequestSchema = object({
  question: questionSchema,
  installId: string()
    .typeError(INSTALL_ID_MESSAGE)
    .required(INSTALL_ID_MESSAGE)
    .matches(/^[\w-]{1,64}$/, INSTALL_ID_MESSAGE),
})
  .strict()
  .typeError(REQUEST_MESSAGE)
  .required(REQUEST_MESSAGE);

export const isQuestion = (value) => questionSchema.isValidSync(value);
