/** The server's limits. Lengths count Unicode code points. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 50000;
export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 20;
export const MAX_PLAYER_COUNT = 2000;
export const MAX_SCENE_COUNT = 200;
export const MAX_TOTAL_SCENE_LENGTH = 500000;
export const MIN_PROMPT_LENGTH = 10;
export const MAX_PROMPT_LENGTH = 1000;
export const MAX_FEEDBACK_LENGTH = 2000;
export const DAILY_DRAFT_LIMIT = 30;
