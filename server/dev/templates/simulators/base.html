<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Lintel device simulators</title>
    <style>
      body { max-width: 56rem; margin: 0 auto; padding: 1rem; font: 1rem/1.5 system-ui; color: #111827; }
      nav a { margin-right: 1rem; font-weight: 600; color: #7248b3; }
      section { margin: 1rem 0; padding: 0 1rem 1rem; border: 1px solid #e5e7eb; border-radius: 14px; }
      form { display: inline; }
      button { margin: 0.125rem; padding: 0.5rem 1rem; border: 0; border-radius: 10px; font: inherit; background: #eeeafd; color: #7248b3; cursor: pointer; }
      button[aria-pressed="true"] { background: #7248b3; color: #fff; }
    </style>
  </head>
  <body>
    <h1>Lintel device simulators</h1>
    <nav>
      <a href="/controllers/">Doors</a>
      <a href="/cameras/">Cameras</a>
      <a href="/intercoms/">Intercoms</a>
      <a href="/inbox/">Mail</a>
    </nav>
    {% block content %}{% endblock %}
  </body>
</html>
