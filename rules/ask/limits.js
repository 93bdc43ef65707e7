export const FREE_QUESTIONS_A_DAY = 5;

export const QUESTION_LENGTH = 2000;
export const MOST_EXCERPTS = 3;
export const PASSAGES_PER_EXCERPT = 3;
export const PASSAGE_LENGTH = 700;
export const ANSWER_LENGTH = 5000;
