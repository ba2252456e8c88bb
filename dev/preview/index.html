<!doctype html>
<html lang="en" data-server-url="{{serverUrl}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lintel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/styles.css" />
    <style>
      @font-face {
        font-family: Raleway-Regular;
        src: url(/Raleway-Regular.ttf);
      }
      @font-face {
        font-family: Raleway-SemiBold;
        src: url(/Raleway-SemiBold.ttf);
      }
      @font-face {
        font-family: Raleway-Bold;
        src: url(/Raleway-Bold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/MaterialDesignIcons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      input,
      textarea,
      select {
        outline: none;
      }
      input[type='datetime-local'] {
        padding: 12px;
        border: 1px solid #d1d5db;
        border-radius: 10px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="{{bundlePath}}"></script>
  </body>
</html>
