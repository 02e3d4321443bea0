import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants';
import { Dialog } from './Dialog';

const AskContext = createContext();

/**
 * Returns `ask(props)`, which shows the Dialog. It resolves to true for the
 * confirm button, false for the cancel button, and null when dismissed.
 */
export const useAsk = () => useContext(AskContext);

/**
 * Holds the app's one dialog. Questions asked at once take turns. It is no native
 * Modal, which on iOS would take a share sheet opened by its answer down with it.
 */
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
      <View
        aria-hidden={Boolean(question)}
        collapsable={false}
        style={styles.app}
      >
        {children}
      </View>
      {question && <Dialog {...question.props} onAnswer={answer} />}
    </AskContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: palette.page },
});
