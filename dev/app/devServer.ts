import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_PORT = 4000;
const REQUEST_TIMEOUT_MS = 5000;

export type DevServerStatus = { isReady: true; message: null } | { isReady: false; message: string };

function getBundleHostname(): string {
  if (Platform.OS === 'web') return location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

export const DEV_SERVER_URL = process.env.EXPO_PUBLIC_API_URL || `http://${getBundleHostname()}:${DEFAULT_PORT}`;

async function requestJson<Body>(path: string, init?: RequestInit): Promise<Body> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`${DEV_SERVER_URL}${path}`, { ...init, signal: controller.signal });
    if (!response.ok) throw new Error(`${path} responded with status ${response.status}`);
    return await response.json();
  } finally {
    clearTimeout(timer);
  }
}

export function fetchDevServerStatus(): Promise<DevServerStatus> {
  return requestJson<DevServerStatus>('/dev/status').catch(() => ({
    isReady: false,
    message: `No answer from ${DEV_SERVER_URL}. Start it with "npm run dev"; for a phone, also set HOST=0.0.0.0.`,
  }));
}

export async function fetchProof(subject: string): Promise<string> {
  const { proof } = await requestJson<{ proof: string }>('/dev/billing/grant', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ subject }),
  });
  return proof;
}
