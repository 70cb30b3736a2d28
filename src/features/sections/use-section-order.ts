import { useState } from 'react';
import type { Section } from '../../api/types';
import { useLeaveScreen, useServerWrite, type FormSubmission } from '../../components';
import { usePlatform } from '../../context';
import { useSections } from './use-sections';

interface SectionOrder {
  sections: Section[];
  moveSection: (id: string, toIndex: number) => void;
  submission: FormSubmission;
}

/** Sorts `sections` like `draftIds`. One that another admin added meanwhile comes last. */
function applyDraftOrder(sections: Section[], draftIds: string[]): Section[] {
  const draftSections = draftIds.flatMap(
    (id) => sections.find((section) => section.id === id) ?? [],
  );
  return [...draftSections, ...sections.filter(({ id }) => !draftIds.includes(id))];
}

export function useSectionOrder(): SectionOrder {
  const savedSections = useSections();
  const { haptics } = usePlatform();
  const leaveScreen = useLeaveScreen();
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const sections = applyDraftOrder(savedSections, draftIds);
  const sectionIds = sections.map(({ id }) => id);
  const write = useServerWrite<{ sectionIds: string[] }, unknown>((api, body) =>
    api.PUT('/sections/order', { body }),
  );

  function moveSection(id: string, toIndex: number): void {
    const nextIds = sectionIds.filter((otherId) => otherId !== id);
    nextIds.splice(toIndex, 0, id);
    setDraftIds(nextIds);
    haptics.playEffect('selection');
  }

  return {
    sections,
    moveSection,
    submission: {
      hasUnsavedInput: sections.some((section, index) => section !== savedSections[index]),
      isSaving: write.isPending,
      error: write.error,
      submitForm: () => write.mutate({ sectionIds }, { onSuccess: leaveScreen }),
    },
  };
}
