import { FlashList } from "@shopify/flash-list";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Icon } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { Sheet } from "@/components/sheet";
import { EmptyState, ErrorState, LoadingState } from "@/components/state-views";
import { TextField } from "@/components/text-field";
import { colors } from "@/design/tokens";
import { searchApps } from "@/overlays/stickers/search-apps";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { AppIcon } from "@/screens/stickers/app-icon";

function AppRow({ app, hasDivider, onSelect }) {
  const { t } = useTranslation();
  const isAdded = useFeatureState("overlays", ({ stickers }) =>
    stickers.some(({ packageName }) => packageName === app.packageName)
  );
  const stateProps = isAdded
    ? { pill: { label: t("stickers:picker.added"), tone: "success" } }
    : { onPress: () => onSelect(app), trailing: <Icon icon={Plus} color={colors.accent} /> };
  return (
    <ListRow
      leading={<AppIcon iconUri={app.iconUri} />}
      title={app.label}
      hasDivider={hasDivider}
      hasChevron={false}
      {...stateProps}
    />
  );
}

function AppSearch({ apps, onSelect }) {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState("");
  const matchingApps = useMemo(
    () => searchApps(apps, query, i18n.language),
    [apps, query, i18n.language]
  );
  return (
    <>
      <TextField
        label={t("stickers:picker.search")}
        placeholder={t("stickers:picker.search")}
        isLabelHidden
        icon={Search}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      <FlashList
        data={matchingApps}
        keyExtractor={(app) => app.packageName}
        renderItem={({ item, index }) => (
          <AppRow app={item} hasDivider={index > 0} onSelect={onSelect} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t("stickers:picker.noMatchTitle")}
            body={t("stickers:picker.noMatchBody")}
          />
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}

export function AppPicker({ isVisible, onClose }) {
  const { t } = useTranslation();
  const { overlays } = useRuntime();
  const { apps, hasFailed } = useStore(overlays.installedAppsStore);

  function addApp(app) {
    onClose();
    return overlays.addAppSticker(app);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t("stickers:addApp")}
      isScrollable={false}
    >
      {apps && <AppSearch apps={apps} onSelect={addApp} />}
      {!apps && !hasFailed && <LoadingState />}
      {!apps && hasFailed && (
        <ErrorState
          title={t("stickers:picker.errorTitle")}
          onRetry={overlays.refreshInstalledApps}
        />
      )}
    </Sheet>
  );
}
