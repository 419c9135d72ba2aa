<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <link rel="icon" href="data:," />
    <title>Thenly preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* React Native's views do not shrink by default. */
      svg {
        flex-shrink: 0;
      }
      /* A covered screen keeps its size on a phone. At zero height its list would mount every row. */
      #root div[style*='display: none'] {
        display: flex !important;
      }
      #root div[style*='display: none'],
      #root div[style*='display: none'] * {
        visibility: hidden !important;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
      /* A phone's multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* The switch of react-native-web is a track, a thumb and an input. These draw it as iOS does. */
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(> input[role='switch']) > div:first-child {
        height: 100%;
        border-radius: 16px !important;
      }
      div:has(+ input[role='switch']) {
        width: 27px !important;
        height: 27px !important;
        margin: 2px !important;
        background-color: #fff !important;
      }
      div:has(+ input[role='switch']:checked) {
        margin-left: -29px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
