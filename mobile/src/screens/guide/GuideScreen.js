import { StyleSheet, View } from 'react-native';
import { QUESTION_MAX_LENGTH } from '../../../../rules/guide.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import TextField from '../../components/TextField';
import { useGuide } from '../../hooks/useGuide';
import { space } from '../../styles';
import Exchange from './Exchange';

const EXAMPLES = [
  'What helps with tiredness?',
  'How can I sleep better?',
  'What builds strong bones?',
];

const GuideScreen = () => {
  const { online, exchanges, question, setQuestion, canAsk, ask, retry } = useGuide();
  const [latest, ...earlier] = exchanges;

  return (
    <Screen
      title="Guide"
      belowHeader={
        <Banner>
          Information only, not medical advice. Consult a qualified doctor before starting any
          supplement.
        </Banner>
      }
    >
      <TextField
        label="Your question"
        placeholder="Describe a goal in your own words"
        multiline
        maxLength={QUESTION_MAX_LENGTH}
        value={question}
        onChangeText={setQuestion}
        hint={`${question.length} of ${QUESTION_MAX_LENGTH} characters`}
      />
      <Button title="Ask" disabled={!canAsk} onPress={ask} />
      {!online && (
        <Banner tone="warning" icon="cloud-offline">
          You’re offline. Connect to ask a question. In an emergency, call 112.
        </Banner>
      )}

      {latest && <Exchange key={latest.id} exchange={latest} online={online} onRetry={retry} />}
      {earlier.length > 0 && <SectionTitle>Earlier questions</SectionTitle>}
      {earlier.map((exchange) => (
        <Exchange key={exchange.id} exchange={exchange} online={online} onRetry={retry} foldable />
      ))}

      {!latest && !question && (
        <View style={styles.examples}>
          <SectionTitle>Try asking</SectionTitle>
          {EXAMPLES.map((example) => (
            <Chip key={example} title={example} onPress={() => setQuestion(example)} />
          ))}
        </View>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  examples: { alignItems: 'flex-start', gap: space.xs },
});

export default GuideScreen;
