{# For pages that may be shown to someone who is not signed in. #}
{% extends "document.html" %}

{% block body %}
<main class="card-page">
  <header>
    <p class="brand"><img src="/static/logo.svg" alt="" width="26" height="26">Fieldhouse</p>
    <h1>{{ self.title() }}</h1>
  </header>
  {% block content %}{% endblock %}
</main>
{% endblock %}
