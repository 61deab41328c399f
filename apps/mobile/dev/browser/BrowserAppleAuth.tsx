import Ionicons from '@expo/vector-icons/Ionicons';
import { randomUUID } from 'expo-crypto';
import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '../../src/components/common';
import { RADIUS } from '../../src/constants/theme';
import type {
  AppleAuth,
  AppleAuthorization,
  AppleAuthResult,
  AppleButtonProps,
} from '../../src/services/auth/appleAuth';

const USER_ID_STORAGE_KEY = 'appleUserId';

function BrowserAppleButton({ scheme, onPress }: AppleButtonProps) {
  const [backgroundColor, color] = scheme === 'dark' ? ['white', 'black'] : ['black', 'white'];
  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor }]}>
      <Row justify="center">
        <Ionicons aria-hidden name="logo-apple" size={18} color={color} />
        <Text weight={700} style={{ color }}>
          Continue with Apple
        </Text>
      </Row>
    </Touchable>
  );
}

/** Authorizes one Apple user per browser profile on the development server's fake Apple. */
export class BrowserAppleAuth implements AppleAuth {
  readonly Button = BrowserAppleButton;

  constructor(private readonly apiUrl: string) {}

  isAvailable(): Promise<boolean> {
    return Promise.resolve(true);
  }

  async requestAuthorization(nonce: string): Promise<AppleAuthResult> {
    const storedUserId = localStorage.getItem(USER_ID_STORAGE_KEY);
    const appleUserId = storedUserId ?? randomUUID();
    const response = await fetch(`${this.apiUrl}/dev/apple/credentials`, {
      method: 'POST',
      body: new URLSearchParams({ subject: appleUserId, nonce }),
    });
    if (!response.ok) return { status: 'failed' };

    localStorage.setItem(USER_ID_STORAGE_KEY, appleUserId);
    const tokens = (await response.json()) as Omit<AppleAuthorization, 'appleUserId' | 'givenName'>;
    const givenName = storedUserId === null ? 'Maya' : null;
    return { status: 'authorized', appleUserId, givenName, ...tokens };
  }
}

const styles = StyleSheet.create({
  button: { height: 50, justifyContent: 'center', borderRadius: RADIUS.control },
});
