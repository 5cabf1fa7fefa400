import Joi from 'joi';
import countCodePoints from '../countCodePoints';
import {
  MAX_SCENE_COUNT,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../limits';

// Joi's own `max` counts UTF-16 units, and the server counts code points.
const createTextSchema = limit =>
  Joi.string().custom((text, helpers) =>
    countCodePoints(text) > limit ? helpers.error('string.max', {limit}) : text,
  );

const TITLE_SCHEMA = createTextSchema(MAX_TITLE_LENGTH).required();
const PROSE_SCHEMA = createTextSchema(MAX_TEXT_LENGTH).required();
const SCENE_SCHEMA = Joi.object({title: TITLE_SCHEMA, body: PROSE_SCHEMA});

const ADVENTURE_SCHEMA = Joi.object({
  title: TITLE_SCHEMA,
  summary: PROSE_SCHEMA,
  scenes: Joi.array()
    .items(SCENE_SCHEMA)
    .min(1)
    .max(MAX_SCENE_COUNT)
    .required(),
}).required();

const LIBRARY_ITEM_SCHEMA = Joi.object({
  title: TITLE_SCHEMA,
  body: PROSE_SCHEMA,
  tags: Joi.array()
    .items(createTextSchema(MAX_TAG_LENGTH))
    .max(MAX_TAG_COUNT)
    .required(),
}).required();

/** Returns the known fields of `draft`. Throws if it does not fit `kind`. */
const parseDraft = (kind, draft) =>
  Joi.attempt(
    draft,
    kind === 'adventure' ? ADVENTURE_SCHEMA : LIBRARY_ITEM_SCHEMA,
    {stripUnknown: true},
  );

export default parseDraft;
