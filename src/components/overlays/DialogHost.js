import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import uuid from 'react-native-uuid';
import { useSelector } from 'react-redux';
import { palette } from '../../constants';
import { selectActiveKey } from '../../store/links';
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
  const [questions, setQuestions] = useState([]);
  const [shown] = questions;
  const ask = useCallback(
    props =>
      new Promise(resolve => {
        const question = { key: uuid.v4(), props, resolve };
        setQuestions(waiting => [...waiting, question]);
      }),
    [],
  );

  function answer(question, value) {
    setQuestions(waiting => waiting.filter(other => other !== question));
    question.resolve(value);
  }

  // A notification can switch contracts under a question that was about the last one.
  const activeKey = useSelector(selectActiveKey);
  const dismissAll = useEffectEvent(() =>
    questions.forEach(question => answer(question, null)),
  );
  useEffect(() => () => dismissAll(), [activeKey]);

  return (
    <AskContext value={ask}>
      <View aria-hidden={Boolean(shown)} collapsable={false} style={styles.app}>
        {children}
      </View>
      {shown && (
        <Dialog
          key={shown.key}
          {...shown.props}
          onAnswer={value => answer(shown, value)}
        />
      )}
    </AskContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: palette.page },
});
