import { can, joinDetails } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useCache } from '../../../shared/api';
import { Slot, type ScreenProps } from '../../../shared/feature';
import { useIsWide } from '../../../shared/theme';
import { Column, Columns, IconButton, Screen, ScrollBody } from '../../../shared/ui';
import { ComplianceCard } from '../../compliance/components/ComplianceCard';
import { useEvaluation } from '../../compliance/hooks/useEvaluation';
import { QualificationSection } from '../../qualification/components/QualificationSection';
import { CompanyActions } from '../components/CompanyActions';
import { CompanyDetails } from '../components/CompanyDetails';
import { ExceptionNotices } from '../components/ExceptionNotices';
import { SubcontractorLoader, type SubcontractorProps } from '../components/SubcontractorLoader';
import { SubcontractorMenu } from '../components/SubcontractorMenu';

function SubcontractorDetail({
  route,
  navigation,
  ...props
}: ScreenProps<'SubcontractorDetail'> & SubcontractorProps): ReactNode {
  const { subcontractor, portal } = props;
  const subcontractorId = subcontractor.id;
  const cache = useCache();
  const evaluation = useEvaluation(subcontractor);
  const isWide = useIsWide();
  const details = portal.role !== 'client' && <CompanyDetails {...props} />;

  return (
    <Screen
      title={subcontractor.companyName}
      subtitle={joinDetails([subcontractor.trade, portal.name])}
      actions={
        <>
          {can(portal, 'subcontractor.editContact') && (
            <IconButton
              icon="edit-2"
              label="Edit company"
              onPress={() =>
                navigation.navigate('SubcontractorForm', { portalId: portal.id, subcontractorId })
              }
            />
          )}
          {can(portal, 'subcontractor.manage') && <SubcontractorMenu {...props} />}
        </>
      }
    >
      <ScrollBody onRefresh={() => cache.invalidate()}>
        <Columns>
          <Column>
            <ComplianceCard evaluation={evaluation}>
              <CompanyActions {...props} />
            </ComplianceCard>
            <ExceptionNotices {...props} />
            <QualificationSection
              portal={portal}
              holder={{ subcontractorId }}
              evaluation={evaluation}
              openRecordId={route.params.qualificationId}
              onOpenRecord={(qualificationId) => navigation.setParams({ qualificationId })}
            />
            {isWide && details}
          </Column>
          <Column isDeferred>
            <Slot name="subcontractorSections" props={{ portal, subcontractorId }} />
            {!isWide && details}
          </Column>
        </Columns>
      </ScrollBody>
    </Screen>
  );
}

export function SubcontractorDetailScreen(
  screenProps: ScreenProps<'SubcontractorDetail'>,
): ReactNode {
  return (
    <SubcontractorLoader
      subcontractorId={screenProps.route.params.subcontractorId}
      title="Subcontractor"
    >
      {(props) => <SubcontractorDetail {...screenProps} {...props} />}
    </SubcontractorLoader>
  );
}
