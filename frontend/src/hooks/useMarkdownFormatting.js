import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import FormattingContext from '../context/FormattingContext';
import applyMarkdownFormat from '../utilities/applyMarkdownFormat';

/** Connects a text input to the formatting bar of its FormScreen. */
const useMarkdownFormatting = ({isMarkdown, text, onChangeText, inputRef}) => {
  const setActiveFieldRef = useContext(FormattingContext);
  const fieldRef = useRef(null);
  const selectionRef = useRef(null);
  // The selection is controlled only between a format and the next input event.
  const [forcedSelection, setForcedSelection] = useState();

  useImperativeHandle(fieldRef, () => ({
    applyFormat: formatName => {
      const selection = selectionRef.current ?? {
        start: text.length,
        end: text.length,
      };
      const formatted = applyMarkdownFormat(text, selection, formatName);
      inputRef.current.focus();
      onChangeText(formatted.text);
      selectionRef.current = formatted.selection;
      setForcedSelection(formatted.selection);
    },
  }));

  useEffect(
    () => () =>
      setActiveFieldRef(current => (current === fieldRef ? null : current)),
    [setActiveFieldRef],
  );

  return {
    claimFormattingBar: () => setActiveFieldRef(isMarkdown ? fieldRef : null),
    inputProps: {
      selection: forcedSelection,
      onSelectionChange: event => {
        selectionRef.current = event.nativeEvent.selection;
        setForcedSelection(undefined);
      },
      onChangeText: changedText => {
        setForcedSelection(undefined);
        onChangeText(changedText);
      },
    },
  };
};

export default useMarkdownFormatting;
