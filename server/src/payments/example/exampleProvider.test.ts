import {loadProvider} from '../provider';
import {gatewayContract} from '../testing/gatewayContract';
import {EXAMPLE_MODULE, startMockProvider} from './mockProvider';

gatewayContract('the example module', async () => {
  const mock = await startMockProvider();
  const reload = () =>
    loadProvider(EXAMPLE_MODULE, {EXAMPLE_PROVIDER_URL: mock.url});
  return {
    gateway: await reload(),
    testKey: 'sk_test_shop',
    currency: 'KWD',
    async submitCard({formUrl}, card) {
      const checkout = mock.at(formUrl);
      if (checkout.status !== 'open') return;
      checkout.status = card === 'good' ? 'paid' : 'declined';
      if (card === 'good') checkout.paidAt = new Date().toISOString();
    },
    shownAmount: async ({formUrl}) => mock.at(formUrl).total,
    provider: {wrongKey: 'not a key', reload},
    close: mock.close,
  };
});
