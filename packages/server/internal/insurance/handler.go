package insurance

type Handler struct{ Service *Service }
