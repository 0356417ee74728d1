import { getPlanBanner } from '../../src/components/planBanners';
import { describePeriodEnd, getOfferLabel } from '../../src/screens/plan/subscriptionDisplay';
import { getUpgradePrompt } from '../../src/screens/plan/upgradePrompts';

const PLAN_END = '2027-03-01T12:00:00.000Z';
const BEFORE_END = Date.parse('2027-02-20T12:00:00.000Z');
const AFTER_GRACE = Date.parse('2027-03-20T12:00:00.000Z');

const buildCompany = (plan) => ({ plan, planExpiresAt: PLAN_END });

describe('getPlanBanner', () => {
  test.each([
    ['2027-03-01T13:59:00.000Z', undefined],
    ['2027-03-01T14:00:00.000Z', 'Pro has ended. 7 days left before this shop is read-only.'],
    ['2027-03-08T11:59:59.999Z', 'Pro has ended. 1 day left before this shop is read-only.'],
    ['2027-03-08T12:00:00.000Z', 'Read-only: this shop’s plan has ended. You can still view everything.'],
  ])('for a plan that ends on March 1 at noon, the message at %s is %s', (instant, expectedMessage) => {
    const banner = getPlanBanner({ company: buildCompany('pro'), isOwner: true }, Date.parse(instant));

    expect(banner?.message).toBe(expectedMessage);
  });

  test('a new company gets a welcome and no warning', () => {
    const banner = getPlanBanner({ company: { plan: 'none', planExpiresAt: null }, isOwner: true }, BEFORE_END);

    expect(banner).toMatchObject({ tone: 'info', message: expect.stringMatching(/^Welcome/) });
  });
});

describe('getUpgradePrompt', () => {
  test.each([
    ['basic', 'members', '2 team members', ['pro']],
    ['basic', 'media_per_order', '5 photos', ['pro']],
    ['basic', 'video', 'videos', ['pro']],
    ['pro', 'members', '15 team members', []],
    ['pro', 'media_per_order', '30 photos or videos', []],
  ])('on %s, the prompt for %s names "%s" and offers %j', (plan, limit, expectedText, expectedPlans) => {
    const prompt = getUpgradePrompt({ limit, company: buildCompany(plan) }, BEFORE_END);

    expect(prompt).toMatchObject({ message: expect.stringContaining(expectedText), plans: expectedPlans });
  });

  test.each([
    [1, ['pro']],
    [3, []],
  ])(
    'for an owner of %i companies, the company limit offers %j in any open company',
    (ownedCompanyCount, expectedPlans) => {
      const prompt = getUpgradePrompt(
        { limit: 'companies', company: buildCompany('pro'), ownedCompanyCount },
        BEFORE_END,
      );

      expect(prompt.plans).toEqual(expectedPlans);
    },
  );

  test('a company that Basic does not cover is offered only Pro', () => {
    const otherBasicCompany = { name: 'Test Motors' };

    const prompt = getUpgradePrompt(
      { limit: 'read_only', company: buildCompany('pro'), otherBasicCompany },
      AFTER_GRACE,
    );

    expect(prompt).toMatchObject({ message: expect.stringContaining('covers Test Motors'), plans: ['pro'] });
  });

  test.each(['read_only', 'video'])('an active Pro plan has no prompt for %s', (limit) => {
    expect(getUpgradePrompt({ limit, company: buildCompany('pro') }, BEFORE_END)).toBeUndefined();
  });
});

describe('a Pro subscription', () => {
  test.each([
    [{ state: 'active', renewalPlan: 'pro' }, 'Renews', undefined],
    [{ state: 'active', renewalPlan: 'basic' }, 'Changes to Basic on', 'Keep Pro'],
    [{ state: 'cancelled', renewalPlan: null }, 'Runs through', 'Keep Pro'],
    [{ state: 'active', renewalPlan: null, source: 'grant' }, 'Runs through', 'Get Pro'],
    [{ state: 'grace', renewalPlan: null }, 'Ended', 'Get Pro'],
  ])('with %j reads "%s" and has the button %s', (fields, expectedPrefix, expectedLabel) => {
    const subscription = { plan: 'pro', renewsAt: new Date(2027, 2, 1), ...fields };

    expect(describePeriodEnd(subscription)).toBe(`${expectedPrefix} Mar 1, 2027`);
    expect(getOfferLabel('pro', subscription)).toBe(expectedLabel);
  });
});
