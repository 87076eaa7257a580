import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { spacing } from "@/design/tokens";

/** `isNext` expands the card with the screen's primary button, followed by `children`. */
export function PermissionCard({ isNext, actionLabel, children, ...rowProps }) {
  const { onRequest, icon, title, subtitle } = rowProps;
  return (
    <Card isHighlighted={isNext} style={styles.card}>
      {isNext ? (
        <>
          <ListRow icon={icon} title={title} subtitle={subtitle} />
          <View style={styles.actions}>
            <Button label={actionLabel} onPress={onRequest} />
            {children}
          </View>
        </>
      ) : (
        <PermissionRow {...rowProps} />
      )}
    </Card>
  );
}

export function PermissionRow({ isGranted, onRequest, ...rowProps }) {
  const { t } = useTranslation();
  if (!isGranted) return <ListRow {...rowProps} tone="neutral" onPress={onRequest} />;
  const pill = { label: t("onboarding:permissions.granted"), tone: "success", icon: Check };
  return <ListRow {...rowProps} tone="success" pill={pill} />;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6 },
  actions: { gap: spacing.xs, paddingBottom: 10 }
});
