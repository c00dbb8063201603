import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { useDevice } from '@/store/device';
import { useFeedback } from '@/store/feedback';
import { queryClient } from '@/lib/queryClient';
import { supabase } from '@/lib/supabase';
import { signInWithPassword } from '@/services/auth';
import { PASSWORD } from './backend';

// The router's own `renderRouter` turns on fake timers, which a real network cannot live with.
const routeFiles = readdirSync('app', { recursive: true }).filter((file) => file.endsWith('.tsx'));
const routes = Object.assign((file) => jest.requireActual(resolve('app', file)), {
  keys: () => routeFiles.map((file) => `./${file}`),
  resolve: (file) => file,
  id: 'app',
});

/** Starts the real app at a path, with whatever the phone's storage holds. */
export async function openApp(path = '/') {
  render(<ExpoRoot context={routes} location={path} />);
  await screen.findAllByRole('heading');
}

/** Leaves the phone as it is after `account` has signed in and closed the app. */
export async function rememberSignIn({ email }) {
  const identity = await signInWithPassword({ email, password: PASSWORD });
  useDevice.setState({ identity, welcomed: true });
}

export async function setRadio(on) {
  globalThis.radio.on = on;
  await act(() => NetInfo.refresh());
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

// With a cold cache, compiling the app would use up the first test's time.
beforeAll(() => routes.keys().forEach(routes), 600_000);

afterEach(async () => {
  globalThis.radio.on = true;
  if (!screen.isDetached) screen.unmount();
  await supabase().auth.signOut({ scope: 'local' });
  useDevice.setState(useDevice.getInitialState());
  useFeedback.setState(useFeedback.getInitialState());
  queryClient.clear();
  await AsyncStorage.clear();
});

afterAll(() => supabase().auth.stopAutoRefresh());
