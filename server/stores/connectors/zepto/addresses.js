export const MCP_URL = 'https://mcp.zepto.co.in/mcp';
export const RESOURCE = 'https://mcp.zepto.co.in';
export const hosts = ['mcp.zepto.co.in', 'auth.zepto.co.in'];
