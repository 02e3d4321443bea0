import { createContext, useCallback, useContext, useState } from 'react';
import { Dialog } from './Dialog';

const AskContext = createContext();

/**
 * Returns `ask(props)`, which shows the Dialog. It resolves to true for the
 * confirm button, false for the cancel button, and null when dismissed.
 */
export const useAsk = () => useContext(AskContext);

/** Holds the app's one dialog. Questions asked at once take turns. */
export function DialogHost({ children }) {
  const [[question], setQuestions] = useState([]);
  const ask = useCallback(
    props =>
      new Promise(resolve =>
        setQuestions(waiting => [...waiting, { props, resolve }]),
      ),
    [],
  );

  function answer(value) {
    setQuestions(waiting => waiting.filter(other => other !== question));
    question.resolve(value);
  }

  return (
    <AskContext value={ask}>
      {children}
      {question && <Dialog {...question.props} onAnswer={answer} />}
    </AskContext>
  );
}
