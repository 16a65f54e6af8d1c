/** The product's name beside its mark. */

import type { ReactNode } from "react";
import { Icon } from "./icon";
import { Row } from "./stacks";
import { Text } from "./text";

export function Wordmark(): ReactNode {
  return (
    <Row>
      <Icon name="waves" size={30} color="primary" />
      <Text variant="figure" color="primary" maxFontSizeMultiplier={1}>
        Wardwave
      </Text>
    </Row>
  );
}
