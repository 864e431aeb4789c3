{% macro navigation_link(label, url, icon, is_current) %}
<a href="{{ url }}" {% if is_current %}aria-current="page"{% endif %}>{{ ui.icon(icon) }}{{ label }}</a>
{% endmacro %}

<header class="sidebar">
  <a class="brand" href="/admin/"><img src="/static/logo.svg" alt="" width="26" height="26">Fieldhouse</a>
  <button class="menu-button" type="button" popovertarget="menu">{{ ui.icon("menu-2") }}Menu</button>
  <div id="menu" popover>
    <nav aria-label="Main">
      {{ navigation_link("Today", "/admin/", "home", request.url.path == "/admin/") }}
      {% for section in sections %}
        {% for view in admin.views if view.category == section and view.is_accessible(request) %}
          {% if loop.first %}<p>{{ section }}</p>{% endif %}
          {{ navigation_link(view.name_plural | default(view.name), view.url, view.icon, request.url.path.split("/")[2] == view.slug) }}
        {% endfor %}
      {% endfor %}
    </nav>
    <form class="account" method="post" action="/admin/account/sign-out">
      {{ ui.csrf_input(request) }}
      <strong>{{ context.account.name }}</strong>
      <a href="/admin/account/password">Change password</a>
      <button>Sign out</button>
    </form>
  </div>
</header>
