import compact from 'lodash/compact';
import last from 'lodash/last';
import union from 'lodash/union';
import without from 'lodash/without';
import {useState} from 'react';

const EMPTY_INPUT = {text: '', pendingTag: null};

/**
 * Edits `value`, an array of tags, through a text input. The text that is being
 * typed is already the last element of `value`, so that Save does not lose it.
 */
const useTagInput = (value, onChange) => {
  const [input, setInput] = useState(EMPTY_INPUT);
  const tags = without(value, input.pendingTag);

  const updateTags = (finishedTags, text = '') => {
    const typedTag = text.trim();
    const pendingTag = finishedTags.includes(typedTag) ? null : typedTag;
    setInput({text, pendingTag});
    onChange(compact([...finishedTags, pendingTag]));
  };

  const changeText = text => {
    const parts = text.split(',');
    const finishedParts = compact(parts.slice(0, -1).map(part => part.trim()));
    updateTags(union(tags, finishedParts), last(parts));
  };

  return {
    tags,
    text: input.text,
    changeText,
    finishTag: () => setInput(EMPTY_INPUT),
    addTag: tag => updateTags(union(tags, [tag])),
    removeTag: tag => updateTags(without(tags, tag), input.text),
  };
};

export default useTagInput;
