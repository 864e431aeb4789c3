{% extends "document.html" %}
{% set context = get_context(request) %}
{% set navigation = build_navigation(context) %}

{% block body %}
<a class="skip-link" href="#main">Skip to content</a>
{% include "sidebar.html" %}
<main id="main">
  {% for arguments in pop_flash_messages(request) %}
    {{ ui.notice(*arguments) }}
  {% endfor %}
  <header class="page-header">
    <div>
      {% block back_link %}{% endblock %}
      <h1>{{ self.title() }}</h1>
      <p class="subtitle">{% block subtitle %}{% endblock %}</p>
    </div>
    <div class="buttons">{% block actions %}{% endblock %}</div>
  </header>
  {% set current_view = navigation.current_view %}
  {% set tabs = navigation.list_tabs(current_view.group) %}
  {% if tabs | length > 1 and request.url.path == current_view.url %}
  <nav class="tabs" aria-label="{{ current_view.group.label }}">
    {% for tab in tabs %}
    <a href="{{ tab.url }}" {% if tab is sameas current_view %}aria-current="page"{% endif %}>{{ tab.title }}</a>
    {% endfor %}
  </nav>
  {% endif %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
