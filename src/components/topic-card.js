import { StyleSheet } from "react-native";

import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { spacing } from "@/design/tokens";

/**
 * A card of explanations that run over several lines.
 * @param {{ topics: { icon, tone?: string, title: string, body: string }[] }} props
 */
export function TopicCard({ topics }) {
  return (
    <ListCard>
      {topics.map(({ body, ...topic }) => (
        <ListRow
          key={topic.title}
          {...topic}
          subtitle={body}
          subtitleColor="textSecondary"
          style={styles.row}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: spacing.sm }
});
