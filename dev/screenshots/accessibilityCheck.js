import { sizes } from '../../src/ui/theme';

// Every `Pressable` has a tab index, so one without a role is found too.
const CONTROLS = 'a[href], button, input, textarea, [tabindex="0"], [role=slider]';
// A sheet's handle only hints at the drag, which its whole surface receives.
const EXEMPTIONS = '[aria-hidden=true], [aria-hidden=true] *, [aria-label="Bottom sheet handle"]';
const TAGS_WITH_ROLE = ['A', 'BUTTON', 'INPUT', 'TEXTAREA'];

function measureControls(page) {
  return page
    .locator(`:is(${CONTROLS}):not(${EXEMPTIONS})`)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        tagName: element.tagName,
        role: element.role,
        name: (element.ariaLabel ?? element.labels?.[0]?.innerText ?? element.innerText).trim(),
        // These leave out transforms, such as the flowchart's zoom.
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
}

function listControlProblems({ tagName, role, name, width, height }) {
  const subject = `${role ?? tagName.toLowerCase()} "${name.replaceAll('\n', ' ')}"`;
  return [
    !role && !TAGS_WITH_ROLE.includes(tagName) && `${subject} has no role`,
    !name && `${subject} has no name`,
    Math.min(width, height) < sizes.touchTarget && `${subject} measures ${width}x${height}`,
  ].filter(Boolean);
}

/** Describes each visible control of `page` that lacks a role, a name or a full touch target. */
export async function listAccessibilityProblems(page) {
  return [...new Set((await measureControls(page)).flatMap(listControlProblems))];
}
