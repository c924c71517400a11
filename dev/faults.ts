/** A device failure that the preview can simulate. */
export type Fault = 'databaseOpen' | 'databaseWrite' | 'secureStore';

/** Lists the active faults, joined by `+`. A test can set a cookie both before and after the page loads. */
export const FAULT_COOKIE_NAME = 'centling-faults';
export const FAULT_MESSAGE_PREFIX = 'Simulated fault';

export function throwIfFaultActive(fault: Fault): void {
  const cookie = document.cookie.split('; ').find((entry) => entry.startsWith(`${FAULT_COOKIE_NAME}=`));
  const activeFaults = cookie?.split('=')[1]?.split('+') ?? [];
  if (activeFaults.includes(fault)) {
    throw new Error(`${FAULT_MESSAGE_PREFIX}: ${fault}`);
  }
}
