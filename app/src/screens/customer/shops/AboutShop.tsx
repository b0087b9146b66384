import type {ShopAccount} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {ShopCard} from '../../../components/shop';
import {space} from '../../../theme/metrics';
import {LeaveShop} from './LeaveShop';

/** The shop's card, folded until it is asked for since its map is a large download, and the way to unlink. */
export function AboutShop({account}: {account: ShopAccount}): ReactNode {
  const {t} = useTranslation();
  const {closed} = account.store;
  const [expanded, setExpanded] = useState(false);
  return (
    <>
      {!closed && (
        <Card style={styles.slim}>
          <Row
            icon="storefront"
            title={t('shops.detail.showCard')}
            aria-label={t('shops.detail.showCard')}
            aria-expanded={expanded}
            end={
              <Icon
                name={expanded ? 'expand-less' : 'expand-more'}
                tone="neutral"
              />
            }
            onPress={() => setExpanded(!expanded)}
          />
        </Card>
      )}
      {!closed && expanded && <ShopCard store={account.store} withMap />}
      <Card style={styles.slim}>
        <LeaveShop account={account} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({slim: {paddingVertical: space.xs}});
