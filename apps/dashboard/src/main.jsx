import { createRoot } from "react-dom/client";
import { App } from "./app/App.jsx";
import "./ui/global.css";

const apiUrl = import.meta.env.VITE_API_URL ?? window.location.origin;

createRoot(document.getElementById("root")).render(<App apiUrl={apiUrl} />);
