import { StyleSheet, View } from "react-native";

import { formatRegion, formatStreetAddress } from "@/address/address";
import { AppText } from "@/components/app-text";
import { joinDetails } from "@/i18n/join-details";

/** An address in large type, with its region and an optional `detail` under it. */
export function StopAddress({ address, detail }) {
  const caption = joinDetails(formatRegion(address), detail);
  return (
    <View accessible style={styles.address}>
      <AppText variant="title">{formatStreetAddress(address)}</AppText>
      {Boolean(caption) && <AppText color="textSecondary">{caption}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ address: { gap: 2 } });
