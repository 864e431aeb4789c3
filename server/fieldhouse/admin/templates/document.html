{% import "ui.html" as ui %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Fieldhouse back office</title>
  <link rel="icon" href="/static/logo.png">
  <link rel="stylesheet" href="/static/brand.css">
  <link rel="stylesheet" href="/static/admin/layout.css">
  <link rel="stylesheet" href="/static/admin/components.css">
  <link rel="stylesheet" href="/static/admin/forms.css">
  <link rel="stylesheet" href="/static/admin/overviews.css">
  <link rel="stylesheet" href="/static/admin/timetable.css">
  <script type="module" src="/static/admin/forms.js"></script>
  <script type="module" src="/static/admin/tables.js"></script>
  <script type="module" src="/static/admin/tabs.js"></script>
  <script type="module" src="/static/admin/lookup.js"></script>
  {% block head %}{% endblock %}
</head>
<body>
  {% block body %}{% endblock %}
</body>
</html>
