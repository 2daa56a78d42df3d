import { Platform } from 'react-native';
import { initConnection } from 'react-native-iap';

let connection: Promise<void> | null = null;

function connect(): Promise<void> {
  connection ??= initConnection()
    .then((connected) => {
      // Android rejects; iOS answers false.
      if (!connected) throw new Error('The store is not available');
    })
    .catch((error: unknown) => {
      connection = null;
      throw error;
    });
  return connection;
}

/** Google Play drops the connection unannounced, so there a failed call reconnects and tries again. */
export async function withStore<T>(call: () => Promise<T>): Promise<T> {
  await connect();
  try {
    return await call();
  } catch (error) {
    if (Platform.OS !== 'android') throw error;
    connection = null;
    await connect();
    return call();
  }
}
