import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findBestSubscription, getCompanyCoverage, getEffectivePlan, getPlanState } from '../src/index.js';

const NOW = Date.parse('2027-03-10T00:00:00.000Z');
const PRO_COMPANY = { plan: 'pro', planExpiresAt: '2027-03-01T12:00:00.000Z' };

const ACTIVE_BASIC = { plan: 'basic', planExpiresAt: '2027-04-09T00:00:00.000Z' };
const ACTIVE_PRO = { plan: 'pro', planExpiresAt: '2027-03-20T00:00:00.000Z' };
const GRACE_BASIC = { plan: 'basic', planExpiresAt: '2027-03-09T00:00:00.000Z' };
const GRACE_PRO = { plan: 'pro', planExpiresAt: '2027-03-08T00:00:00.000Z' };

for (const [instant, expectedState, expectedPlan] of [
  ['2027-03-01T11:59:59.999Z', 'active', 'pro'],
  ['2027-03-01T12:00:00.000Z', 'grace', 'pro'],
  ['2027-03-08T11:59:59.999Z', 'grace', 'pro'],
  ['2027-03-08T12:00:00.000Z', 'expired', 'none'],
]) {
  test(`a plan that ends on March 1 at noon is ${expectedState} at ${instant}`, () => {
    assert.equal(getPlanState(PRO_COMPANY, Date.parse(instant)), expectedState);
    assert.equal(getEffectivePlan(PRO_COMPANY, Date.parse(instant)), expectedPlan);
  });
}

test('a company that never had a plan has the state none', () => {
  assert.equal(getPlanState({ plan: 'none', planExpiresAt: null }, NOW), 'none');
});

test('paid Pro applies before a Basic subscription that ends later', () => {
  assert.equal(findBestSubscription([ACTIVE_BASIC, ACTIVE_PRO], NOW), ACTIVE_PRO);
});

test('paid Basic applies before Pro in its grace period', () => {
  assert.equal(findBestSubscription([GRACE_PRO, ACTIVE_BASIC], NOW), ACTIVE_BASIC);
});

test('of two ended subscriptions, the one that ended last applies', () => {
  assert.equal(findBestSubscription([GRACE_PRO, GRACE_BASIC], NOW), GRACE_BASIC);
});

test('after a downgrade, the Basic company has Basic', () => {
  const subscriptions = [{ ...ACTIVE_BASIC, proExpiresAt: GRACE_PRO.planExpiresAt }];

  assert.deepEqual(getCompanyCoverage({ subscriptions, isBasicCompany: true }, NOW), ACTIVE_BASIC);
});

test('after a downgrade, another company has the ended Pro period', () => {
  const subscriptions = [{ ...ACTIVE_BASIC, proExpiresAt: GRACE_PRO.planExpiresAt }];

  assert.deepEqual(getCompanyCoverage({ subscriptions, isBasicCompany: false }, NOW), GRACE_PRO);
});

test('a company has no plan when its owner has no subscription', () => {
  const coverage = getCompanyCoverage({ subscriptions: [], isBasicCompany: true }, NOW);

  assert.deepEqual(coverage, { plan: 'none', planExpiresAt: null });
});
