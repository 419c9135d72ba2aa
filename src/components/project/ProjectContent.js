import { useCallback, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { IconButton } from '../../ui/IconButton';
import { EllipsisIcon } from '../../ui/icons';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StackHeader } from '../../ui/StackHeader';
import { SyncBanner } from '../common/SyncBanner';
import { FlowchartView } from '../flowchart/FlowchartView';
import { ProjectFormSheet } from '../projects/ProjectFormSheet';
import { QuickAddSheet } from '../quickAdd/QuickAddSheet';
import { EmptyProject } from './EmptyProject';
import { FilterBar } from './FilterBar';
import { FinishedProject } from './FinishedProject';
import { PdfProgress } from './PdfProgress';
import { ProjectListView } from './ProjectListView';
import { ProjectMenuSheet } from './ProjectMenuSheet';
import { useProjectFilter } from './useProjectFilter';
import { useProjectPdf } from './useProjectPdf';
import { VIEW_MODES } from './viewModes';

export function ProjectContent({ projectView, initialFocusTaskId, onBack }) {
  const { project, graph, openCount } = projectView;
  const { screenReader } = useServices();
  const [viewMode, setViewMode] = useState(screenReader.isEnabled() ? 'list' : 'flowchart');
  const [focusTaskId, setFocusTaskId] = useState(initialFocusTaskId);
  const { tags, filter, toggleTag, clearTags, toggleCompleted } = useProjectFilter(graph);
  const pdf = useProjectPdf({ projectView, viewMode, filter });
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const openQuickAdd = useCallback((links) => setSheet({ name: 'quickAdd', links }), []);

  const hasTasks = graph.tasks.length > 0;

  function changeViewMode(nextViewMode) {
    if (nextViewMode === viewMode) return;
    setViewMode(nextViewMode);
    setFocusTaskId(undefined);
  }

  function renderTasks() {
    if (!hasTasks) return <EmptyProject onAddTask={openQuickAdd} />;
    if (filter.isCompletedHidden && openCount === 0) {
      return <FinishedProject onShowCompleted={toggleCompleted} onAddTask={openQuickAdd} />;
    }
    const Tasks = viewMode === 'list' ? ProjectListView : FlowchartView;
    return (
      <Tasks
        projectView={projectView}
        filter={filter}
        focusTaskId={focusTaskId}
        onAddTask={openQuickAdd}
      />
    );
  }

  return (
    <>
      <StackHeader title={project.name} onBack={onBack}>
        {hasTasks && (
          <SegmentedControl options={VIEW_MODES} value={viewMode} onChange={changeViewMode} />
        )}
        <IconButton
          icon={EllipsisIcon}
          label="Project menu"
          onPress={() => setSheet({ name: 'menu' })}
        />
      </StackHeader>
      <FilterBar
        tags={tags}
        filter={filter}
        onToggleTag={toggleTag}
        onClearTags={clearTags}
        onShowCompleted={toggleCompleted}
      />
      <SyncBanner />
      {renderTasks()}

      {pdf.isPreparing && <PdfProgress onCancel={pdf.cancel} />}
      {sheet?.name === 'menu' && (
        <ProjectMenuSheet
          projectView={projectView}
          viewMode={viewMode}
          isCompletedHidden={filter.isCompletedHidden}
          onChangeViewMode={changeViewMode}
          onPrint={pdf.print}
          onExport={pdf.share}
          onToggleCompleted={toggleCompleted}
          onEdit={() => setSheet({ name: 'form' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'form' && <ProjectFormSheet project={project} onClose={closeSheet} />}
      {sheet?.name === 'quickAdd' && (
        <QuickAddSheet projectId={project.id} {...sheet.links} onClose={closeSheet} />
      )}
    </>
  );
}
