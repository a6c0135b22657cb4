import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProcessList } from '@/components/progress/ProcessList';
import { EmptyState, Page, SplitColumns } from '@/components/ui';
import { getScopeRole } from '@/domain/records/roles';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useProcesses } from '@/hooks/progress/useProcesses';
import { useOpenSite } from '@/hooks/site/useOpenSite';

export function ProcessesScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const { site, sections, siteRole } = useOpenSite();
  const { roles } = useDirectory();
  const processes = useProcesses();

  function renderList(section_id: string | null, title: string): ReactElement | null {
    const scope = { site_id: site.id, section_id };
    if (getScopeRole(roles, scope) !== 'manager') return null;
    const scopeProcesses = processes.filter((process) => process.section_id === section_id);
    return <ProcessList key={section_id} title={title} scope={scope} processes={scopeProcesses} />;
  }

  return (
    <Page title={t('processes.title')} subtitle={site.name} width="wide">
      {siteRole === 'manager' ? (
        <SplitColumns
          left={renderList(null, t('processes.commonTitle'))}
          right={sections.map(({ id, name }) => renderList(id, t('processes.sectionTitle', { name })))}
        />
      ) : (
        <EmptyState icon="lock-outline" title={t('processes.managerOnly')} />
      )}
    </Page>
  );
}
