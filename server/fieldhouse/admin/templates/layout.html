{% extends "document.html" %}
{% set context = get_context(request) %}

{% block body %}
<a class="skip-link" href="#main">Skip to content</a>
{% include "sidebar.html" %}
<main id="main">
  {% for message in get_flashed_messages(request) %}
    {{ ui.notice(message.message, message.category) }}
  {% endfor %}
  <header class="page-header">
    <div>
      {% block back_link %}{% endblock %}
      <h1>{{ self.title() }}</h1>
      <p class="subtitle">{% block subtitle %}{% endblock %}</p>
    </div>
    <div class="buttons">{% block actions %}{% endblock %}</div>
  </header>
  {% block content %}{% endblock %}
</main>
{% endblock %}
