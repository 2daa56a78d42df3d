/** A store whose account and reachability the test sets, and whose events it emits. */
export function fakeBilling() {
  const listeners = new Set();
  const reach = async (answer) => {
    if (!store.reachable) throw new Error('unreachable');
    return answer;
  };
  const store = {
    reachable: true,
    account: [],
    emit: (event) => listeners.forEach((listener) => listener(event)),
    price: () => reach('£7.99'),
    purchases: () => reach(store.account),
    sync: reach,
    buy: reach,
    listen: (listener) => void listeners.add(listener),
  };
  return store;
}
