import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, type Theme } from '../../constants/theme';

export interface AppleAuthorization {
  appleUserId: string;
  identityToken: string;
  authorizationCode: string;
  /** Apple provides it on the first authorization only. */
  givenName: string | null;
}

export type AppleAuthResult =
  ({ status: 'authorized' } & AppleAuthorization) | { status: 'cancelled' | 'failed' };

export interface AppleButtonProps {
  scheme: Theme['scheme'];
  onPress: () => void;
}

export interface AppleAuth {
  /** Apple's own button, which the system draws and translates. */
  Button: ComponentType<AppleButtonProps>;
  isAvailable(): Promise<boolean>;
  /** Opens Apple's sheet. The identity token contains `nonce` unchanged. */
  requestAuthorization(nonce: string): Promise<AppleAuthResult>;
}

function NativeAppleButton({ scheme, onPress }: AppleButtonProps) {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={RADIUS.control}
      style={styles.button}
      onPress={onPress}
    />
  );
}

async function requestAuthorization(nonce: string): Promise<AppleAuthResult> {
  try {
    const { user, identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (identityToken === null || authorizationCode === null) return { status: 'failed' };
    const givenName = fullName?.givenName ?? null;
    return { status: 'authorized', appleUserId: user, identityToken, authorizationCode, givenName };
  } catch (error) {
    const isCancelled =
      error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
    return { status: isCancelled ? 'cancelled' : 'failed' };
  }
}

export function createAppleAuth(): AppleAuth {
  return { Button: NativeAppleButton, isAvailable: isAvailableAsync, requestAuthorization };
}

const styles = StyleSheet.create({ button: { height: 50 } });
