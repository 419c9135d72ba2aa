import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { TemplateSheet } from '../templates/TemplateSheet';
import { ProjectFormSheet } from './ProjectFormSheet';

/** The two ways to start a project. The screen renders `projectCreationSheet`. */
export function useProjectCreation() {
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const openTemplates = () => setSheetName('templates');

  const sheets = {
    form: (
      <ProjectFormSheet
        onClose={closeSheet}
        onCreated={(projectId) => navigation.navigate('Project', { projectId })}
        onTemplatesRequested={openTemplates}
      />
    ),
    templates: <TemplateSheet onClose={closeSheet} />,
  };

  return {
    openProjectForm: () => setSheetName('form'),
    openTemplates,
    projectCreationSheet: sheets[sheetName],
  };
}
