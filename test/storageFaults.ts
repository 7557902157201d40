import AsyncStorage from "@react-native-async-storage/async-storage";

const activeFaults: (() => void)[] = [];

/** Makes an AsyncStorage method reject until `repairStorage` is called or the test ends. */
export function failStorageMethod(methodName: "getAllKeys" | "multiGet" | "multiSet"): void {
  const method = AsyncStorage[methodName] as jest.Mock;
  const implementation = method.getMockImplementation();
  activeFaults.push(() => method.mockImplementation(implementation));
  method.mockRejectedValue(new Error(`${methodName} failed`));
}

export function repairStorage(): void {
  while (activeFaults.length > 0) activeFaults.pop()?.();
}

/** Truncates the value of the key that ends with `keySuffix`, and returns that key. */
export async function corruptStoredValue(keySuffix: string): Promise<string> {
  const key = (await AsyncStorage.getAllKeys()).find((candidate) => candidate.endsWith(keySuffix))!;
  const storedText = (await AsyncStorage.getItem(key))!;
  await AsyncStorage.setItem(key, storedText.slice(0, -8));
  return key;
}

afterEach(repairStorage);
