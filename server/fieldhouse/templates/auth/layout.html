<!doctype html>
<html lang="{{ get_language() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="theme-color" content="#111315">
  <meta name="robots" content="noindex">
  <title>{{ self.title() }} · Fieldhouse</title>
  <link rel="icon" href="/static/logo.png">
  <link rel="stylesheet" href="/static/brand.css">
  <link rel="stylesheet" href="/static/auth.css">
  <script type="module" src="/static/auth.js"></script>
</head>
<body>
  <header>
    <p class="brand"><img src="/static/logo.svg" alt="" width="28" height="28">Fieldhouse</p>
    <h1>{% block title %}{% endblock %}</h1>
  </header>
  <main>
    {% block content %}{% endblock %}
  </main>
  <footer>
    {% block footer %}{{ _("Questions? Ask at your branch's front desk.") }}{% endblock %}
  </footer>
</body>
</html>
