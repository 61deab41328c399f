import { useState } from 'react';

import { Chip, Row, Sheet, Text, Touchable } from '../../src/components/common';
import { RADIUS } from '../../src/constants/theme';
import { createStyles } from '../../src/hooks/useTheme';
import { useToday } from '../../src/hooks/useToday';
import { AccountSection } from './AccountSection';
import { BillingSection } from './BillingSection';
import { NotifierSection } from './NotifierSection';
import { useDevControls } from './useDevControls';

const DAY_STEPS = [-7, -1, 1, 7];

/** Opens from a handle in the screen's right margin, where it covers no content. */
export function DevMenu() {
  const styles = useStyles();
  const controls = useDevControls();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function handleToken(token: string) {
    setIsOpen(false);
    return controls.signIn(token);
  }

  if (!isOpen)
    return (
      <Touchable
        testID="dev-menu-handle"
        aria-label="Developer menu"
        hitSlop={11}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  return (
    <Sheet title="Developer menu" onClose={() => setIsOpen(false)}>
      <AccountSection onToken={handleToken} />
      <Text variant="label" color="textMuted">
        Device date: {today}
      </Text>
      <Row wrap>
        {DAY_STEPS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={`${dayCount > 0 ? '+' : ''}${dayCount} d`}
            onPress={() => controls.advanceDays(dayCount)}
          />
        ))}
      </Row>
      <BillingSection />
      <NotifierSection />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 5,
    height: 48,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
}));
