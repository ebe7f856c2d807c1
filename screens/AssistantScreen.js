import { StyleSheet, View } from 'react-native';

import Reply from '../components/assistant/Reply';
import TaskLine from '../components/task/TaskLine';
import Chip, { ChipRow } from '../components/ui/Chip';
import Field from '../components/ui/Field';
import List from '../components/ui/List';
import Page from '../components/ui/Page';
import Text from '../components/ui/Text';

import { useAssistant } from '../hooks/useAssistant';
import { t } from '../utils/i18n';

/** Three questions answered by fixed rules, and the tasks that the answer is about. */
export default function AssistantScreen() {
  const { text, error, reply, listed, ticked, canApply, actions } = useAssistant();
  const header = (
    <View style={styles.header}>
      <Field
        testID="assistant-input"
        label={t('assistant.input')}
        placeholder={t('assistant.placeholder')}
        lines={[1, 4]}
        value={text}
        error={error}
        onChangeText={actions.type}
        onSubmit={actions.askWhere}
      />
      <ChipRow>
        <Chip icon="grid" title={t('assistant.ask.quadrant')} onPress={actions.askWhere} />
        <Chip icon="sun" title={t('assistant.ask.plan')} onPress={actions.askPlan} />
        <Chip icon="trash-2" title={t('assistant.ask.drop')} onPress={actions.askDrops} />
      </ChipRow>
      {reply ? (
        <Reply
          reply={reply}
          canApply={canApply}
          onApply={actions.apply}
          onChooseZone={actions.chooseZone}
        />
      ) : (
        <Text variant="note" color="secondary">
          {t('assistant.about')}
        </Text>
      )}
    </View>
  );
  return (
    <Page fixed>
      <List
        data={listed}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <TaskLine task={item} ticked={ticked.has(item.id)} onToggle={actions.toggle} />
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingBottom: 4 },
});
